import type { RateLimiters } from './rate-limits';
import type { SceneHub } from './realtime/types';
import type { Services } from './services';

/** The services, with the in-memory state of one running server. */
export interface ServerContext extends Services {
  hub: SceneHub;
  limiters: RateLimiters;
}

export interface RequestContext extends ServerContext {
  /** Not yet verified. */
  bearerToken: string | undefined;
  clientAddress: string;
}
