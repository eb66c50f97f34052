import type { Translation } from '../../types';
import type { settings as en } from '../en/settings';

export const settings: Translation<typeof en> = {
  title: 'Cài đặt',
  defaultLanguages: 'Ngôn ngữ mặc định',
  readerLangHint:
    'Ngôn ngữ này được dùng cho giao diện, bản tóm tắt và được làm nổi bật trong bản ghi.',
  plan: {
    label: 'Gói',
    freeAvailable: '1 cuộc họp miễn phí',
    freeUsed: 'Hết lượt miễn phí',
    active: 'Đang dùng',
    activeUntil: 'Đến {{date}}',
    expired: 'Đã hết hạn',
  },
  limits: {
    title: 'Hạn mức',
    meetingLength: 'Thời lượng một cuộc họp',
    offlineAudio: 'Âm thanh lưu tạm khi mất mạng',
    glossaryTerms: 'Số thuật ngữ',
    audioPerDay: 'Thời gian họp mỗi ngày',
    concurrentMeetings: 'Số thiết bị họp cùng lúc',
    summariesPerDay: 'Số bản tóm tắt mỗi ngày',
    translationsPerDay: 'Số câu dịch thêm mỗi ngày',
    loadFailed: 'Không tải được hạn mức mỗi ngày.',
  },
  signOut: {
    label: 'Đăng xuất',
    title: 'Đăng xuất?',
    message: 'Các cuộc họp vẫn ở trên điện thoại này và sẽ hiện lại khi bạn đăng nhập.',
    recordingNote: 'Cuộc họp đang diễn ra sẽ tạm dừng.',
  },
  deletion: {
    label: 'Xóa tài khoản và dữ liệu',
    title: 'Xóa tài khoản của bạn?',
    message: 'Tài khoản cùng mọi cuộc họp của bạn trên điện thoại này sẽ bị xóa vĩnh viễn.',
    subscriptionNote: 'Việc này không hủy gói đăng ký. Hãy hủy gói trong cửa hàng trước.',
    manageSubscription: 'Quản lý gói đăng ký',
    confirm: 'Xóa tài khoản',
    inProgress: 'Đang xóa…',
    failed: 'Không xóa được tài khoản. Chưa có gì trên điện thoại này bị xóa.',
    unconfirmed:
      'Chưa xác nhận được việc xóa, nên các cuộc họp vẫn còn trên điện thoại này. Hãy thử lại.',
    done: 'Đã xóa tài khoản và dữ liệu',
  },
  privacyNote:
    'Các cuộc họp chỉ được lưu trên điện thoại này. Âm thanh và văn bản được gửi tới dịch vụ bên ngoài để xử lý. Chúng tôi không giữ lại gì và không bao giờ dùng để huấn luyện AI.',
  glossary: {
    title: 'Thuật ngữ',
    termCount_other: '{{count}} mục',
    usage: '{{termCount}}/{{maxCount}} thuật ngữ',
    explanation: 'Thuật ngữ được gửi kèm mỗi cuộc họp để gợi ý, và không bao giờ lưu trên máy chủ.',
    emptyTitle: 'Chưa có thuật ngữ nào',
    emptyMessage: 'Thêm tên riêng và thuật ngữ sản phẩm để Tolka nghe đúng và dịch theo ý bạn.',
    add: 'Thêm thuật ngữ',
    newTitle: 'Thuật ngữ mới',
    editTitle: 'Sửa thuật ngữ',
    term: 'Tên hoặc thuật ngữ',
    translations: 'Luôn dịch là (không bắt buộc)',
    deleteButton: 'Xóa {{term}}',
    deleteTitle: 'Xóa thuật ngữ này?',
    deleteMessage: '“{{term}}” sẽ không còn được dùng làm gợi ý trong các cuộc họp sau.',
  },
};
