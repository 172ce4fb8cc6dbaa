import * as z from 'zod';

export const hapticStrengthSchema = z.enum(['off', 'light', 'medium', 'strong']);
export type HapticStrength = z.infer<typeof hapticStrengthSchema>;

const tabNameSchema = z.enum(['game', 'media', 'music', 'shortcuts', 'more']);
export type TabName = z.infer<typeof tabNameSchema>;
export const TAB_NAMES = tabNameSchema.options;

export const settingsSchema = z.object({
  haptics: hapticStrengthSchema,
  tabOrder: z
    .array(tabNameSchema)
    .length(TAB_NAMES.length)
    .refine((tabOrder) => new Set(tabOrder).size === TAB_NAMES.length),
  diagnostics: z.boolean(),
});

export const DEFAULT_SETTINGS: z.infer<typeof settingsSchema> = {
  haptics: 'medium',
  tabOrder: TAB_NAMES,
  diagnostics: true,
};
