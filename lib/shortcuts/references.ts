import * as z from 'zod';
import { UNREADABLE_STATE_PLAN, type ActionPlan, type FieldOption } from './actionDefinition';

/** Identifies a playlist, item, track, banner or timer sequence. */
export const referenceSchema = z.object({ id: z.string(), name: z.string() });
type Reference = z.infer<typeof referenceSchema>;

type Target = { id: string; name: string } | { id: string; title: string };

function getTargetName(target: Target): string {
  return 'name' in target ? target.name : target.title;
}

export function createReferenceOptions(targets: Target[] | undefined): FieldOption[] {
  return (targets ?? []).map((target) => {
    const name = getTargetName(target);
    return { value: { id: target.id, name }, label: name };
  });
}

/**
 * Finds a server entity by name. The server may reuse an id for something else in the next match,
 * so the id only chooses between entities that share the name.
 */
export function findTarget<Entity extends Target>(
  targets: Entity[] | undefined,
  reference: Reference | null | undefined,
): Entity | undefined {
  const matches = (targets ?? []).filter((target) => getTargetName(target) === reference?.name);
  return matches.length === 1 ? matches[0] : matches.find(({ id }) => id === reference?.id);
}

export function createTargetPlan<Entity extends Target>(
  targets: Entity[] | undefined,
  reference: Reference,
  createPlan: (target: Entity) => ActionPlan,
): ActionPlan {
  if (!targets) return UNREADABLE_STATE_PLAN;
  const target = findTarget(targets, reference);
  if (target) return createPlan(target);
  return { kind: 'missingTarget', message: `“${reference.name}” is not in the desktop program.` };
}
