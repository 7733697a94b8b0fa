import { FleetProvider } from '@fleet/client';
import '@fontsource/cairo/400.css';
import '@fontsource/cairo/600.css';
import '@fontsource/cairo/700.css';
import '@mantine/core/styles.css';
import '@mantine/dropzone/styles.css';
import '@mantine/notifications/styles.css';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { client, enterSampleFromUrl } from './api/client';
import { App } from './App';
import './styles.css';

void enterSampleFromUrl().then(() => {
  const router = createBrowserRouter([{ path: '*', Component: App }], {
    basename: import.meta.env.BASE_URL,
  });
  createRoot(document.getElementById('root')!).render(
    <FleetProvider client={client}>
      <RouterProvider router={router} />
    </FleetProvider>,
  );
});
