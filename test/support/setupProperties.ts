import * as fc from 'fast-check';

// A fixed seed makes every run of the property tests the same.
fc.configureGlobal({ seed: 20270110, numRuns: 1000 });
