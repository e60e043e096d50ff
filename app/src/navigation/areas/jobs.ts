import type { Paths } from '../paths';

export type JobsRoutes = {
  Job: { jobId: string };
  PostUpdate: { jobId: string };
  CompleteJob: { jobId: string };
  StaffReviews: undefined;
};

export const jobsPaths: Paths<JobsRoutes> = {
  Job: 'jobs/:jobId',
  PostUpdate: 'staff/jobs/:jobId/update',
  CompleteJob: 'staff/jobs/:jobId/complete',
  StaffReviews: 'staff/reviews',
};
