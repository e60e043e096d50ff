import type { Api } from './http/api';
import type { Task } from './scheduled/task';

/** What one folder of the server adds to it. */
export interface Area {
  routes: (api: Api) => void;
  tasks?: Task[];
}
