import {setUpCluster} from './support/cluster';
import './topics/concurrency';
import './topics/expiry';
import './topics/throttle';
import './topics/erasure';
import './topics/limits';
import './topics/malformedRequests';
import './topics/visibility';
import './topics/logging';
import './topics/restore';
// Last, since it kills the two processes.
import './topics/durability';

// The topics share one file so that they share its server processes.
setUpCluster();
