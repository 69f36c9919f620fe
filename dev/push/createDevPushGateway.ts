import type { ServerContext } from '@farol/server/src/context';
import { FakePushGateway } from '@farol/server/test/fakePushGateway';
import type { Controls } from '../controls';

/** Puts the fake gateway in front of the real one: it records each send and applies `controls.pushFault`. */
export function createDevPushGateway(
  { pushGateway }: ServerContext,
  controls: Controls,
): FakePushGateway {
  const gateway = new FakePushGateway(pushGateway);
  gateway.getFault = () => controls.pushFault;
  return gateway;
}
