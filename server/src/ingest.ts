import { systemClock } from '@farol/core';
import { ConfigurationError, parseConfig } from './config';
import { closeContext, openContext } from './context';
import { ingestFeed } from './feeds/ingestFeed';
import { FEED_IDS, getFeed } from './registry';
import { runCommand } from './runCommand';

runCommand(async () => {
  const feeds = process.argv.slice(2).map(getFeed);
  if (feeds.length === 0) {
    throw new ConfigurationError(
      `Usage: npm run ingest -- <feedId>...\nFeeds: ${FEED_IDS.join(', ')}`,
    );
  }
  const context = await openContext(parseConfig(process.env), systemClock);
  for (const feed of feeds) {
    const result = await ingestFeed(context, feed);
    if (result.status === 'failed') {
      console.error(`${feed.id}: failed: ${result.reason}`);
      process.exitCode = 1;
    } else {
      console.log(`${feed.id}: ${result.status}`);
    }
  }
  await closeContext(context);
});
