import { CompleteJobScreen } from '../../screens/jobs/CompleteJobScreen';
import { JobScreen } from '../../screens/jobs/JobScreen';
import { PostUpdateScreen } from '../../screens/jobs/PostUpdateScreen';
import { StaffReviewsScreen } from '../../screens/jobs/StaffReviewsScreen';
import type { Screens } from '../types';
import type { JobsRoutes } from './jobs';

export const jobsScreens: Screens<JobsRoutes> = {
  Job: JobScreen,
  PostUpdate: PostUpdateScreen,
  CompleteJob: CompleteJobScreen,
  StaffReviews: StaffReviewsScreen,
};
