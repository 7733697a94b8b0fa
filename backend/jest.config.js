module.exports = { ...require('../jest.base'), workerIdleMemoryLimit: '1GB' };
