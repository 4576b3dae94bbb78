/** Run by `seedLibrary`, in a process of its own because Playwright can't load the composer. */
import { anOrder, jobEnded, servicesAt } from './services';

servicesAt(process.argv[2]).then(async ({ jobs }) => {
  const { error } = await jobEnded(jobs, (await jobs.start(anOrder())).id);
  if (error) {
    throw new Error(error);
  }
});
