import type { Translation } from '../../types';
import type { paywall as en } from '../en/paywall';

export const paywall: Translation<typeof en> = {
  title: 'Lưu mọi cuộc họp bằng hai ngôn ngữ',
  reason: {
    freeAvailable: 'Cuộc họp đầu tiên miễn phí. Đăng ký gói để họp tiếp.',
    freeUsed: 'Bạn đã dùng hết lượt họp miễn phí.',
    expired: 'Gói của bạn đã hết hạn. Các cuộc họp cũ vẫn xem được.',
    active: 'Tolka Pro đã được kích hoạt',
  },
  meetings: {
    title: 'Không giới hạn số cuộc họp',
    limits: 'Tối đa {{meetingHours}} giờ mỗi cuộc, {{dailyHours}} giờ mỗi ngày',
    limitsUnknown: 'Tối đa {{meetingHours}} giờ mỗi cuộc, có hạn mức mỗi ngày',
  },
  translation: {
    title: 'Dịch trực tiếp',
    languages: '中文, English và Tiếng Việt',
  },
  summaries: {
    title: 'Tóm tắt và xuất tệp',
    limits: 'Xuất Markdown, {{summaryCount}} bản tóm tắt mỗi ngày',
    limitsUnknown: 'Chủ đề, ý chính và Markdown',
  },
  planName: 'Tolka Pro',
  renewal: 'Tự gia hạn tới khi bạn hủy',
  period: {
    week: 'mỗi tuần',
    month: 'mỗi tháng',
    year: 'mỗi năm',
  },
  loadingPrice: 'Đang tải giá…',
  subscribe: 'Đăng ký gói',
  restore: 'Khôi phục',
  outcome: {
    pending: 'Giao dịch đang chờ duyệt. Gói sẽ bắt đầu ngay khi cửa hàng xác nhận.',
    cancelled: 'Đã hủy giao dịch. Bạn chưa bị trừ tiền.',
    nothingToRestore: 'Tài khoản cửa hàng này không có gói nào để khôi phục.',
  },
};
