export * from './camera-pose';
export * from './view-projection';
