import { MAX_PHOTOS } from '@tuning/core/api/fields';
import type { Media } from '@tuning/core/api/media';
import { MAX_VIDEO_SECONDS } from '@tuning/core/mediaLimits';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useUploads } from '../../hooks/useUploads';
import { t } from '../../i18n';
import { pickMedia, type MediaSource, type PickProblem } from '../../services/media/picker';
import { canOpenSettings, openSettings } from '../../services/otherApps';
import { FieldFrame, type FieldLabels } from '../FieldFrame';
import { Notice } from '../Notice';
import { MediaStrip } from './MediaStrip';
import { SourceButtons } from './SourceButtons';
import { UploadRow } from './UploadRow';

export interface AttachmentsFieldProps extends FieldLabels {
  /** The stored files. A request takes the `url` of each. */
  value: Media[];
  onChange: (media: Media[]) => void;
  max?: number;
  videos?: boolean;
  /** True while a file is on its way or has failed, when saving would leave it out. */
  onPendingChange?: (pending: boolean) => void;
}

/** Photos, and videos if asked, from the camera or the library. Each is uploaded as soon as it is chosen. */
export function AttachmentsField(props: AttachmentsFieldProps): ReactElement {
  const { value, onChange, max = MAX_PHOTOS, videos = false, onPendingChange, hint, ...labels } = props;
  const online = useOnline();
  const [problem, setProblem] = useState<PickProblem | 'tooMany'>();
  const { uploads, add, retry, discard } = useUploads((stored) => onChange([...value, stored]));
  const used = value.length + uploads.length;
  const room = max - used;

  const pending = uploads.length > 0;
  const reportPending = useEffectEvent((isPending: boolean) => onPendingChange?.(isPending));
  useEffect(() => {
    if (!pending) return;
    reportPending(true);
    return () => reportPending(false);
  }, [pending]);

  async function choose(source: MediaSource): Promise<void> {
    const result = await pickMedia(source, {
      limit: room,
      maxVideoSeconds: videos ? MAX_VIDEO_SECONDS : undefined,
    });
    if ('problem' in result) return setProblem(result.problem);
    setProblem(result.picked.length > room ? 'tooMany' : undefined);
    add(result.picked.slice(0, room));
  }

  return (
    <FieldFrame
      {...labels}
      hint={online ? hint : t('media.offline')}
      aside={used > 0 && max > 1 ? t('media.count', { used, max }) : undefined}
    >
      <View className="gap-2">
        <MediaStrip
          media={value}
          onRemove={(removed) => onChange(value.filter(({ id }) => id !== removed.id))}
        />
        {uploads.map((upload, index) => (
          <UploadRow
            key={index}
            upload={upload}
            number={value.length + index + 1}
            onRetry={() => retry(upload.picked)}
            onRemove={() => discard(upload.picked)}
          />
        ))}
        {room > 0 && (
          <SourceButtons videos={videos} single={max === 1} disabled={!online} onChoose={choose} />
        )}
        {problem && (
          <Notice
            tone="bad"
            message={t(`media.problem.${problem}`, { max })}
            action={
              problem === 'denied' && canOpenSettings
                ? { label: t('media.openSettings'), onPress: openSettings }
                : undefined
            }
            onDismiss={() => setProblem(undefined)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
