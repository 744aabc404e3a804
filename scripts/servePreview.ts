import { run } from './lib/run';
import { serveExport } from './lib/serve';

run(async () => {
  const { address } = await serveExport('dev/dist', Number(process.argv[2] ?? 0));
  console.log(`The exported dev entry is at ${address}`);
});
