export * from './crowd';
export * from './kp';
export * from './share';
