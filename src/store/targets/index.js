export * from './playTarget'
