import { useConnection } from '../store/connection';

/** False while the server cannot be reached. It turns true again by itself. */
export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}
