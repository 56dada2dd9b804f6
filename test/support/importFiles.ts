/** A Strong export that names no unit: 2 workouts, 4 sets and one row to skip. */
export const STRONG_EXPORT = [
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
  '2026-03-02 06:15:00,Push,1h 5m,Bench Press (Barbell),1,135,8,0,0,,,8',
  '2026-03-02 06:15:00,Push,1h 5m,Bench Press (Barbell),2,135,7,0,0,,,',
  '2026-03-02 06:15:00,Push,1h 5m,Akhada Special,1,45,12,0,0,,,',
  '2026-03-05 06:30:00,Legs,50m,Squat (Barbell),1,185,5,0,0,,,',
  '2026-03-05 06:30:00,Legs,50m,Squat (Barbell),2,185,999999,0,0,,,',
].join('\n');
