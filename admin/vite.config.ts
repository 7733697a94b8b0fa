import react from '@vitejs/plugin-react';
import { defaultClientConditions, defineConfig } from 'vite';

const server = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { conditions: ['source', ...defaultClientConditions] },
  // MapLibre is one file of about a megabyte, loaded only by pages that show a map.
  build: { chunkSizeWarningLimit: 1200 },
  server: {
    proxy: { '/api': { target: server, ws: true }, '/socket.io': { target: server, ws: true } },
  },
});
