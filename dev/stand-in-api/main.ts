import { buildStandIn } from './buildStandIn.ts';
import { samplePlaces } from '../samples/places.ts';
import { sampleTurbines } from '../samples/turbines.ts';

// This script serves tests that cannot load Fastify. It takes a free port and prints its address.
const standIn = buildStandIn(sampleTurbines(100), samplePlaces(3000));
console.log(await standIn.listen({ host: '127.0.0.1', port: 0 }));
