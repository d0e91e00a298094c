import { z } from 'zod';

export const INTEREST_GROUPS = [
  {
    title: 'Going out',
    interests: ['Live music', 'Film', 'Theatre', 'Comedy', 'Dancing', 'Karaoke', 'Quizzes', 'Museums', 'Festivals'],
  },
  {
    title: 'Staying in',
    interests: ['Board games', 'Video games', 'Reading', 'Music', 'Podcasts', 'Puzzles', 'Gardening', 'Cats', 'Dogs'],
  },
  {
    title: 'On the move',
    interests: ['Climbing', 'Hiking', 'Running', 'Cycling', 'Swimming', 'Yoga', 'Football', 'Camping', 'Travel'],
  },
  { title: 'Food and drink', interests: ['Baking', 'Cooking', 'Coffee', 'Brunch', 'Street food', 'Wine'] },
  { title: 'Making things', interests: ['Art', 'Photography', 'Writing', 'Crafts', 'Fashion', 'Volunteering'] },
];

export const INTERESTS = INTEREST_GROUPS.flatMap(({ interests }) => interests);

export const interestSchema = z.enum(INTERESTS, 'Pick your interests from the list.');
