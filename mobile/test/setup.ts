import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import '../../core/test/seed-property-tests';

// Jest compiles a screen when a test first opens it, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 30_000 });

// The library's own cleanup yields before it unmounts, so responses would arrive outside act().
afterEach(cleanupAsync);
