import { MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS } from '@tuning/core/mediaLimits';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../../api/errors';
import { UnusableFile } from '../../api/uploads';
import { canRetry, type Upload } from '../../hooks/useUploads';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

function failureText(error: unknown): string {
  if (isRefusal(error)) return error.message;
  if (!(error instanceof UnusableFile)) return t('media.failure.notSent');
  return t(`media.failure.${error.reason}`, {
    seconds: MAX_VIDEO_SECONDS,
    megabytes: MAX_VIDEO_BYTES / 2 ** 20,
  });
}

interface UploadRowProps {
  upload: Upload;
  number: number;
  onRetry: () => void;
  onRemove: () => void;
}

/** A file on its way: its progress, or why it failed. */
export function UploadRow({ upload, number, onRetry, onRemove }: UploadRowProps): ReactElement {
  const { picked, progress, error } = upload;
  const item = t(`media.item.${picked.kind}`, { number });
  const failed = error !== undefined;
  return (
    <Card inset flush outline={failed ? 'bad' : 'neutral'} className="flex-row items-center gap-2.5 p-2">
      <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-badge bg-panel">
        <Icon name={picked.kind === 'video' ? 'video' : 'image'} tone="muted" />
        {picked.kind === 'photo' && picked.width > 0 && (
          <Image
            source={picked.uri}
            accessibilityLabel=""
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View className="flex-1 gap-1">
        <Text variant="strong">{item}</Text>
        {failed ? (
          <Text variant="secondary" tone="bad" role="alert">
            {failureText(error)}
          </Text>
        ) : (
          <ProgressBar label={t('media.uploading', { item })} value={progress} />
        )}
      </View>
      {canRetry(upload) && (
        <Button
          small
          write="quiet"
          variant="secondary"
          label={t('media.retry')}
          spokenLabel={t('media.retryItem', { item })}
          onPress={onRetry}
        />
      )}
      <IconButton icon="times" tone="muted" label={t('media.remove', { item })} onPress={onRemove} />
    </Card>
  );
}
