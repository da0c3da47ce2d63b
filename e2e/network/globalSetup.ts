import {buildEngine} from 'dev/host/buildEngine';

export default async function prepareTests(): Promise<void> {
  if (process.getuid?.() !== 0) {
    throw new Error('The network tests create namespaces, so they need root.');
  }
  // Workers inherit the variable, so the engine is built once.
  process.env.TETHERLINE_ENGINE = await buildEngine();
}
