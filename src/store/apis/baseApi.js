import { createApi } from '@reduxjs/toolkit/query/react'

import { baseQuery } from './baseQuery'

/** The API without endpoints. The generated code injects them. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery,
  catchSchemaFailure: (error) => ({ code: 'invalid_response', message: error.message }),
  endpoints: () => ({})
})
