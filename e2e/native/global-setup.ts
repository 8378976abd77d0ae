import { startDemo } from '../support/servers';

export default async function setUp() {
  globalThis.demo = await startDemo();
  process.env.DEMO_URL = globalThis.demo.url;
}
