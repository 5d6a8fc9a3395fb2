import { z } from 'zod';
import { hasAccess, type User } from './account';
import { cardSchema, companySchema } from './cards';
import { endpoint, idParams, idSchema, pageOf, pageQuery, timestampSchema } from './endpoint';
import { mediaKeySchema } from './media';

export const FREE_GRADES = 3;

/** Null on a plan without a limit. */
export function freeGradesLeft(
  user: Pick<User, 'tier' | 'role' | 'freeGradesUsed'>,
): number | null {
  return hasAccess(user, 'collector') ? null : Math.max(0, FREE_GRADES - user.freeGradesUsed);
}

/** Why a grade failed, and what to do about it. */
export const GRADE_FAILURES = {
  'no-card': 'No card was found in the photo. Fill the frame with the card.',
  'other-card': 'The photo does not look like this card. Photograph its front, alone.',
  slab: 'This card is in a grading slab, whose plastic passes for wear. Scan it to see its graded value.',
  'same-side': 'Both photos show the same side. Turn the card over, or leave the back out.',
  cropped: 'The card is too close to the edge of the photo. Leave some room on every side.',
  'too-small': 'The card is too small in the photo. Move closer, until it fills the frame.',
  dark: 'The photo is too dark. Add light.',
  blurred: 'The photo is blurred. Hold still and let the camera focus.',
  glare: 'Glare hides part of the card. Move it away from direct light.',
  'unclear-edges':
    'The edges of the card cannot be seen clearly. Take it out of its sleeve and lay it on a plain surface of another colour.',
  error: 'Something went wrong on our side. Try again.',
} as const;
export type GradeFailureReason = keyof typeof GRADE_FAILURES;

export const CARD_SIDES = ['front', 'back'] as const;
export type CardSide = (typeof CARD_SIDES)[number];

export const gradeFailureSchema = z.object({
  reason: z.enum(Object.keys(GRADE_FAILURES) as [GradeFailureReason]),
  /** The photo to take again. Null when neither is at fault. */
  photo: z.enum(CARD_SIDES).nullable(),
});
export type GradeFailure = z.infer<typeof gradeFailureSchema>;

export const crossGradeSchema = z.object({ company: companySchema, grade: z.number() });
export type CrossGrade = z.infer<typeof crossGradeSchema>;

/** From 1 to 10 in half steps. Null until the grade is done. */
const scoreSchema = z.number().nullable();

export const gradeReportSchema = z.object({
  id: z.string(),
  userId: z.string(),
  cardId: z.string().nullable(),
  card: cardSchema.nullable(),
  frontKey: z.string(),
  frontUrl: z.string(),
  backKey: z.string().nullable(),
  status: z.enum(['pending', 'done', 'failed']),
  corners: scoreSchema,
  edges: scoreSchema,
  surface: scoreSchema,
  /** The lowest subscore dominates, and centering caps it. */
  overall: scoreSchema,
  /** The wider border's share in percent: 60 is 60/40. Null without a plain border. */
  centering: z.number().nullable(),
  /** What limited the measurement, in sentences for the user. */
  caveats: z.array(z.string()),
  /** Paid tiers only. */
  crossGrades: z.array(crossGradeSchema).optional(),
  failure: gradeFailureSchema.extend({ message: z.string() }).nullable(),
  createdAt: timestampSchema,
});
export type GradeReport = z.infer<typeof gradeReportSchema>;

export const createGrade = endpoint({
  method: 'POST',
  path: '/grades',
  summary: 'Queue an estimated grade of uploaded photos; a Free account has three',
  access: 'user',
  body: z.object({
    frontKey: mediaKeySchema,
    backKey: mediaKeySchema.nullish(),
    cardId: idSchema.nullish(),
  }),
  reply: gradeReportSchema,
});

export const getGrade = endpoint({
  method: 'GET',
  path: '/grades/:id',
  summary: 'One grade; poll until it is done or failed',
  access: 'user',
  params: idParams,
  reply: gradeReportSchema,
});

export const listGrades = endpoint({
  method: 'GET',
  path: '/grades',
  summary: 'Finished grades, newest first',
  access: 'user',
  query: pageQuery.extend({ cardId: idSchema.optional() }),
  reply: pageOf(gradeReportSchema),
});
