import fc from 'fast-check';

// Every run tries the same cases, so a failure always reproduces.
fc.configureGlobal({ seed: 44795 });
