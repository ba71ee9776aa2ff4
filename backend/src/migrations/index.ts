// TypeORM orders migrations by the timestamp that ends each class name.
export * from './1799000000001-account';
export * from './1799000000002-exam';
export * from './1799000000003-catalog';
export * from './1799000000004-places';
export * from './1799000000006-community';
export * from './1799000000005-nearby';
export * from './1799000000007-editor';
export * from './1799000000008-import';
