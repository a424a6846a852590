export const STORY_TITLES = { today: "Today's Story", evening: 'Evening Story' };
