import { z } from 'zod';

export const rubricSchema = z.object({});
export type Rubric = z.infer<typeof rubricSchema>;
