export default () => globalThis.demo.stop();
