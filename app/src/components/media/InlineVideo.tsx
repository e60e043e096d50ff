import { useIsFocused } from '@react-navigation/native';
import type { Media } from '@tuning/core/api/media';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { mediaUrl } from '../../api/mediaUrl';
import { useOnline } from '../../hooks/useOnline';
import { t } from '../../i18n';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Tappable } from '../Tappable';
import { MediaImage } from './MediaImage';

const FILL = { width: '100%', height: '100%' } as const;

function Player({ url, onError }: { url: string; onError: () => void }): ReactElement {
  // The signed address changes daily, and a new one would restart the video.
  const [source] = useState(url);
  const player = useVideoPlayer(source);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let started = false;
    function follow({ status }: Pick<typeof player, 'status'>): void {
      if (status === 'error') fail();
      // It is ready again after each seek, which must not undo a pause.
      if (status !== 'readyToPlay' || started) return;
      started = true;
      player.play();
    }
    follow(player);
    const subscription = player.addListener('statusChange', follow);
    return () => subscription.remove();
  }, [player]);

  return <VideoView player={player} playsInline contentFit="contain" style={FILL} />;
}

/** A poster that becomes a player when pressed, so that a long timeline loads no video by itself. */
export function InlineVideo({ media }: { media: Media }): ReactElement {
  const [state, setState] = useState<'poster' | 'playing' | 'failed'>('poster');
  const online = useOnline();
  // A screen that lies behind another must not go on sounding.
  if (!useIsFocused() && state === 'playing') setState('poster');

  return (
    <View className="w-full max-w-narrow gap-2">
      <View className="aspect-video overflow-hidden rounded-input border border-line bg-black">
        {state === 'playing' ? (
          <Player url={mediaUrl(media.url)} onError={() => setState('failed')} />
        ) : (
          <Tappable
            label={t('jobs.video.play')}
            onPress={() => setState('playing')}
            className="flex-1 items-center justify-center"
          >
            <MediaImage media={media} />
            <View className="h-14 w-14 items-center justify-center rounded-full bg-black/70">
              <Icon name={state === 'failed' ? 'redo' : 'play'} size={20} tone="white" />
            </View>
          </Tappable>
        )}
      </View>
      {state === 'failed' && (
        <Notice tone="bad" message={t(online ? 'jobs.video.failed' : 'jobs.video.offline')} />
      )}
    </View>
  );
}
