module.exports = require('./load')('expo-server-sdk');
