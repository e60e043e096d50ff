import type { DynoRun, DynoUnits } from '@tuning/core/api/dyno';
import { DYNO_RUNS, type RunName } from '@tuning/core/dyno';
import { formatNumber } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Ruled } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { pickCsv } from '../../hooks/serviceBook/pickCsv';
import { useDyno } from '../../hooks/serviceBook/useDyno';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { LocalFile } from '../../services/localFile';
import { confirm } from '../../store/confirm';
import { toastError } from '../../store/toast';
import { UnitsDialog } from './UnitsDialog';

interface DynoRunsFieldProps {
  jobId: string;
  /** Called with the peaks of an after run as soon as it is attached. */
  onPeak?: (peak: { hp: number; torqueNm: number }) => void;
}

function peaksOf({ peakHp, peakHpRpm, peakTorqueNm, peakTorqueRpm }: DynoRun): string {
  return t('serviceBook.dyno.peaks', {
    hp: peakHp,
    hpRpm: formatNumber(peakHpRpm),
    nm: peakTorqueNm,
    nmRpm: formatNumber(peakTorqueRpm),
  });
}

function RunRow({
  jobId,
  onPeak,
  run,
  stored,
}: DynoRunsFieldProps & { run: RunName; stored: DynoRun | null }): ReactElement {
  const params = { id: jobId, run };
  const named = { run: t(`serviceBook.dyno.runName.${run}`) };
  const attach = useWrite('PUT /staff/jobs/:id/dyno/:run', {
    onSuccess: ({ peakHp, peakTorqueNm }) =>
      run === 'after' && onPeak?.({ hp: peakHp, torqueNm: peakTorqueNm }),
  });
  const removal = useWrite('DELETE /staff/jobs/:id/dyno/:run', { onError: toastError });
  const { error } = attach;
  const sent = attach.variables?.files?.file;
  const asked = error?.code === 'units_needed';

  const send = (file: LocalFile | null, query: DynoUnits = {}): void => {
    if (file) attach.mutate({ params, query, files: { file } });
  };
  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('serviceBook.dyno.removeTitle', named),
      message: t('serviceBook.dyno.removeMessage'),
      confirmLabel: t('serviceBook.dyno.remove'),
      danger: true,
    });
    if (agreed) removal.mutate({ params });
  };

  return (
    <View className="gap-2 py-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-1 gap-y-2">
        <View className="shrink grow basis-32 gap-0.5 pr-2">
          <Text variant="row">{t(`serviceBook.dyno.runs.${run}`)}</Text>
          <Text variant="secondary">{stored ? peaksOf(stored) : t('serviceBook.dyno.none')}</Text>
        </View>
        {stored && (
          <IconButton
            write
            icon="trash"
            tone="muted"
            label={t('serviceBook.dyno.removeRun', named)}
            onPress={remove}
          />
        )}
        <Button
          small
          write="quiet"
          variant="secondary"
          icon="paperclip"
          label={t(stored ? 'serviceBook.dyno.replace' : 'serviceBook.dyno.attach')}
          spokenLabel={t(stored ? 'serviceBook.dyno.replaceRun' : 'serviceBook.dyno.attachRun', named)}
          loading={attach.isPending}
          onPress={async () => send(await pickCsv())}
        />
      </View>
      {error && !asked && <Notice tone="bad" message={error.message} onDismiss={attach.reset} />}
      {asked && sent && (
        <UnitsDialog
          fileName={sent.name}
          missing={error.fields}
          onAnswer={(units) => send(sent, units)}
          onClose={attach.reset}
        />
      )}
    </View>
  );
}

/** Attaches, replaces and removes a job's two runs. Each change is saved at once, apart from any form around it. */
export function DynoRunsField(props: DynoRunsFieldProps): ReactElement {
  const query = useDyno(props.jobId);
  return (
    <View className="gap-1">
      <Text variant="secondary">{t('serviceBook.dyno.intro')}</Text>
      <QueryView query={query} skeleton={<Skeleton rows={2} />}>
        {(dyno) => (
          <Ruled>
            {DYNO_RUNS.map((run) => (
              <RunRow key={run} {...props} run={run} stored={dyno[run]} />
            ))}
          </Ruled>
        )}
      </QueryView>
    </View>
  );
}
