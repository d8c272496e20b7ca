import { buildStandIn } from './buildStandIn.ts';
import { sampleTurbines } from '../samples/turbines.ts';

// A small stand-in on a free port, for tests that cannot load Fastify. It prints its address.
console.log(await buildStandIn(sampleTurbines(100)).listen({ host: '127.0.0.1', port: 0 }));
