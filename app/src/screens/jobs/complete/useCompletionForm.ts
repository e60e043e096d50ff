import { buildUpdateSchema } from '@tuning/core/api/buildSheet';
import type { NewDueItem } from '@tuning/core/api/dueItems';
import { completionSchema, newCorrectionSchema, type JobLine } from '@tuning/core/api/jobs';
import type { Media } from '@tuning/core/api/media';
import { useState } from 'react';
import { z } from 'zod';
import { input, type Input } from '../../../components/form/inputs';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { photosInput } from '../../../components/media/photosInput';
import { confirmFigures } from '../../../hooks/jobs/confirmFigures';
import type { JobToComplete } from '../../../hooks/jobs/useJobs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';

type Figure = 'workCents' | 'hpAfter' | 'creditsUsedCents' | 'odometerKm' | 'torqueNm' | 'stage';
type Prose = 'reason' | 'workDone' | 'advice' | 'mapVersion' | 'requiredFuel';

type Fields = Record<Figure, Input<string, number | null>> &
  Record<Prose, Input<string, string>> & {
    photoUrls: Input<Media[], string[]>;
    lines: Input<JobLine[], JobLine[]>;
    fittedParts: Input<string, string[]>;
    removedPartIds: Input<string[], string[]>;
    dueItems: Input<NewDueItem[], NewDueItem[]>;
  };

export type CompletionForm = SchemaForm<Fields>;

// The build sheet's fields lie flat in the form, so that each shows its own error.
const flatSchema = completionSchema.safeExtend(buildUpdateSchema.shape);
const completing = flatSchema.safeExtend({ reason: z.string() });
const correctingSchema = flatSchema.safeExtend({ reason: newCorrectionSchema.shape.reason });

const onePerLine: Input<string, string[]> = {
  initial: '',
  read: (typed) => ({ ok: true, value: typed.split('\n').filter((line) => line.trim() !== '') }),
};

function fieldsOf({ job, terms }: JobToComplete): Fields {
  return {
    reason: input.text(),
    workCents: input.money(job.bill?.workCents ?? terms.bookedWorkCents),
    hpAfter: input.power(job.hpAfter ?? job.hpBefore),
    creditsUsedCents: input.money(),
    odometerKm: input.odometer(job.odometerKm),
    torqueNm: input.torque(job.torqueNm),
    workDone: input.text(job.workDone),
    advice: input.text(job.advice),
    photoUrls: photosInput(job.photos),
    lines: input.value(job.lines),
    stage: input.whole(terms.build?.stage),
    mapVersion: input.text(terms.build?.mapVersion),
    requiredFuel: input.text(terms.build?.requiredFuel),
    fittedParts: onePerLine,
    removedPartIds: input.value<string[]>([]),
    dueItems: input.value<NewDueItem[]>([]),
  };
}

export function useCompletionForm(current: JobToComplete): { form: CompletionForm; correcting: boolean } {
  // As it opened: if a colleague completes the job meanwhile, this form must not turn into a correction of it.
  const [opened] = useState(current);
  const { job, terms } = opened;
  const correcting = job.status === 'completed';
  const navigation = useAppNavigation();
  const complete = useWrite('PATCH /staff/jobs/:id/complete');
  const correct = useWrite('PATCH /staff/jobs/:id/correct');

  const form = useSchemaForm({
    schema: correcting ? correctingSchema : completing,
    fields: fieldsOf(opened),
    onSubmit: async ({ reason, stage, mapVersion, requiredFuel, fittedParts, removedPartIds, ...result }) => {
      if (!(await confirmFigures(job, result))) return false;
      const build = terms.build
        ? { stage, mapVersion, requiredFuel, fittedParts, removedPartIds }
        : undefined;
      const params = { id: job.id };
      if (correcting) await correct.mutateAsync({ params, body: { ...result, build, reason } });
      else await complete.mutateAsync({ params, body: { ...result, build } });
      toast(t(correcting ? 'jobs.complete.corrected' : 'jobs.complete.done'));
      navigation.popTo('Job', { jobId: job.id });
      return true;
    },
  });
  return { form, correcting };
}
