import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { MomentActivityScreen } from '@/screens/moments/moment-activity-screen';
import { MomentDetailScreen } from '@/screens/moments/moment-detail-screen';
import { MomentLikesScreen } from '@/screens/moments/moment-likes-screen';
import { MyMomentsScreen } from '@/screens/moments/my-moments-screen';
import { NewMomentScreen } from '@/screens/moments/new-moment-screen';

export type MomentsRoutes = {
  MomentDetail: { momentId: string };
  MomentLikes: { momentId: string };
  MomentActivity: undefined;
  MyMoments: undefined;
  NewMoment: undefined;
};

function getMomentId({ params }: { params?: { momentId?: string } }): string {
  return params?.momentId ?? '';
}

export const momentsScreens = {
  MomentDetail: {
    screen: MomentDetailScreen,
    linking: 'moments/:momentId',
    getId: getMomentId,
  },
  MomentLikes: {
    screen: MomentLikesScreen,
    linking: 'moments/:momentId/likes',
    getId: getMomentId,
  },
  MomentActivity: { screen: MomentActivityScreen, linking: 'moments/activity' },
  MyMoments: { screen: MyMomentsScreen, linking: 'moments/mine' },
  NewMoment: {
    screen: NewMomentScreen,
    linking: 'moments/new',
    options: { animation: 'slide_from_bottom' },
  },
} satisfies ScreenDefinitions<MomentsRoutes>;
