export { baseApi as api } from './baseApi'
