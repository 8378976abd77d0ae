import { startDemo } from '../support/servers';
import { sampleUrls } from './sample-urls';

export default async function setUp() {
  const demo = (globalThis.demo = await startDemo());
  process.env.DEMO_URL = demo.url;
  try {
    process.env.SAMPLE_URLS = JSON.stringify(await sampleUrls(demo.url));
  } catch (error) {
    // Jest runs no teardown after a set-up that failed.
    await demo.stop();
    throw error;
  }
}
