import { systemClock } from '@farol/core';
import { createApplication } from './application';
import { parseConfig } from './config';
import { openContext } from './context';
import { runCommand, waitForShutdownSignal } from './runCommand';

runCommand(async () => {
  const context = await openContext(parseConfig(process.env), systemClock);
  const application = createApplication(context);
  const shutdownSignal = waitForShutdownSignal();
  await application.start();
  await shutdownSignal;
  await application.stop();
});
