import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import '../../core/test/seed-property-tests';

// Jest compiles a screen when a test first opens it, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 30_000 });
