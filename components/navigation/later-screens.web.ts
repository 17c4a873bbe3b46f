export const laterScreens = require.context('../../app', true, /\.tsx$/);
