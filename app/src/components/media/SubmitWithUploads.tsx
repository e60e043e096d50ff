import type { ComponentProps, ReactElement } from 'react';
import { t } from '../../i18n';
import { SubmitButton } from '../form/SubmitButton';
import { Text } from '../Text';

/** Holds a form back while a file is on its way or has failed, and says why. */
export function SubmitWithUploads({
  uploading,
  ...button
}: ComponentProps<typeof SubmitButton> & { uploading: boolean }): ReactElement {
  return (
    <>
      {uploading && <Text variant="secondary">{t('media.waitForUploads')}</Text>}
      <SubmitButton {...button} disabled={uploading} />
    </>
  );
}
