import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../../dev/databases.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = createTemporaryDatabaseUrl('template');
  await prepareDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
