import { worker } from "workerpool";
import { WORKER_TASKS } from "./workers/tasks.ts";

worker(WORKER_TASKS);
