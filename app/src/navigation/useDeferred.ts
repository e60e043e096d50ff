import * as deferred from './deferred';

export interface DeferredState {
  loaded?: typeof deferred;
  failed?: boolean;
}

/** A phone has every screen in its bundle, so there is nothing to wait for. */
export function useDeferred(_wanted: boolean): DeferredState {
  return { loaded: deferred };
}
