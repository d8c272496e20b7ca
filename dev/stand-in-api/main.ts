import { buildStandIn } from './buildStandIn.ts';
import { samplePlaces } from '../samples/places.ts';
import { sampleTurbines } from '../samples/turbines.ts';

// A small stand-in on a free port, for tests that cannot load Fastify. It prints its address.
const standIn = buildStandIn(sampleTurbines(100), samplePlaces(3000));
console.log(await standIn.listen({ host: '127.0.0.1', port: 0 }));
