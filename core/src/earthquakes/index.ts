export * from './earthquake';
