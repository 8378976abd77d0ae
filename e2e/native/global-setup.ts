import { startDemo } from '../support/demo';

export default async function setUp() {
  globalThis.demo = await startDemo();
  process.env.DEMO_URL = globalThis.demo.url;
}
