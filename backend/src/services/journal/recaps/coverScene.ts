import { z } from 'zod';

/** The image server receives only these values, never the member's words. */
export const coverSceneSchema = z.object({
  landscape: z.enum([
    'mountain ridges',
    'a still lake',
    'a winding river',
    'a quiet coast',
    'a wide valley',
    'open fields',
  ]),
  weather: z.enum(['clear sky', 'soft haze', 'a light breeze', 'drifting mist', 'monsoon rain']),
  palette: z.enum(['rose dawn', 'warm gold', 'fresh green', 'violet dusk', 'indigo night']),
});
export type CoverScene = z.infer<typeof coverSceneSchema>;

export function createCoverPrompt({ landscape, weather, palette }: CoverScene): string {
  return `A calm, minimal illustration of ${landscape} with ${weather}, in a ${palette} palette. Flat layered shapes and soft light. No people, no text.`;
}
