import { z } from 'zod'

// z.url() constructs a URL object per value, which is too slow for 40,000 records on a phone.
const httpUrlSchema = z.string().regex(/^https?:\/\/\S+$/i)

/** @typedef {z.infer<typeof stationSchema>} Station */
export const stationSchema = z.object({
  id: z.string().min(1),
  name: z.string().regex(/\S/),
  city: z.string().nullish(),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  region: z.string().min(1),
  capital: z.boolean(),
  genres: z.array(z.string()),
  streamUrl: httpUrlSchema,
  logoUrl: httpUrlSchema.nullish(),
  lat: z.number().min(-90).max(90).nullish(),
  lon: z.number().min(-180).max(180).nullish(),
  geoRestricted: z.boolean(),
  popularity: z.int()
})
