import pg from 'pg'

import { PrerequisiteError } from './PrerequisiteError.mjs'

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kilocycle_development'
const MAINTENANCE_DATABASE_NAME = 'postgres'
const CONNECTION_TIMEOUT_MS = 10_000

export const getDatabaseName = (databaseUrl) =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1))

/** DATABASE_URL or its local default; with `databaseName`, that database on the same server. */
export function getDatabaseUrl(databaseName) {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL)
  if (!url?.protocol.startsWith('postgres')) {
    throw new PrerequisiteError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}.`)
  }
  if (databaseName) url.pathname = `/${databaseName}`
  return url.href
}

export const getMaintenanceDatabaseUrl = () => getDatabaseUrl(MAINTENANCE_DATABASE_NAME)

/** Runs one statement on a new connection and returns its rows. */
export async function queryDatabase(databaseUrl, statement, values) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  })
  try {
    await client.connect()
    return (await client.query(statement, values)).rows
  } finally {
    await client.end()
  }
}

async function queryMaintenanceDatabase(statement, values) {
  const databaseUrl = getMaintenanceDatabaseUrl()
  try {
    return await queryDatabase(databaseUrl, statement, values)
  } catch (error) {
    const address = new URL(databaseUrl).host || 'its local socket'
    throw new PrerequisiteError(
      `PostgreSQL at ${address} is not usable (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to a server and a user that may create databases.'
    )
  }
}

export async function requirePostgres() {
  await queryMaintenanceDatabase('SELECT 1')
}

export async function createDatabaseIfMissing(databaseName) {
  const rows = await queryMaintenanceDatabase('SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName
  ])
  if (rows.length === 0) {
    await queryMaintenanceDatabase(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`)
  }
}

export async function dropDatabase(databaseName) {
  await queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`
  )
}
