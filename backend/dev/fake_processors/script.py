"""The scripted supplier meeting and its summary, in all three languages."""

from dataclasses import dataclass

from app.schemas.base import Lang


@dataclass(frozen=True)
class Text:
    en: str
    zh: str
    vi: str

    def get_version(self, lang: Lang) -> str:
        return {"en": self.en, "zh": self.zh, "vi": self.vi}[lang]


@dataclass(frozen=True)
class ScriptedActionItem:
    text: Text
    owner: Text | None = None
    due_date: Text | None = None


@dataclass(frozen=True)
class ScriptLine:
    """A spoken line, and what it contributes to the summary."""

    spoken_lang: Lang
    text: Text
    topic: Text
    point: Text
    action_item: ScriptedActionItem | None = None

    @property
    def spoken_text(self) -> str:
        return self.text.get_version(self.spoken_lang)


_OPENING = Text("Spring order", "春季订单", "Đơn hàng mùa xuân")
_PRICE = Text("Price and payment", "价格与付款", "Giá và thanh toán")
_DELIVERY = Text("Samples and delivery", "样品与交货", "Hàng mẫu và giao hàng")
_QUALITY = Text("Quality and packaging", "质量与包装", "Chất lượng và bao bì")

SCRIPT = (
    ScriptLine(
        "en",
        Text("Hello team.", "大家好。", "Chào cả nhóm."),
        _OPENING,
        Text(
            "The buyer opened the call with the supplier.",
            "买方与供应商开始了本次会议。",
            "Bên mua mở đầu cuộc họp với nhà cung cấp.",
        ),
    ),
    ScriptLine(
        "en",
        Text(
            "We would like to order 5,000 desk lamps for the spring.",
            "我们想为春季订购5,000盏台灯。",
            "Chúng tôi muốn đặt 5.000 chiếc đèn bàn cho mùa xuân.",
        ),
        _OPENING,
        Text(
            "The order is for 5,000 desk lamps.",
            "订单数量为5,000盏台灯。",
            "Đơn hàng gồm 5.000 chiếc đèn bàn.",
        ),
    ),
    ScriptLine(
        "vi",
        Text(
            "For that quantity, the price is $4.20 each.",
            "这个数量的话，单价是4.20美元。",
            "Với số lượng đó, giá là 4,20 đô la một chiếc.",
        ),
        _PRICE,
        Text(
            "The supplier's first quote was $4.20 a lamp.",
            "供应商最初报价为每盏4.20美元。",
            "Báo giá ban đầu của nhà cung cấp là 4,20 đô la một chiếc.",
        ),
    ),
    ScriptLine(
        "en",
        Text(
            "Could you do $3.95 if we pay a 30% deposit?",
            "如果我们付30%的定金，3.95美元可以吗？",
            "Nếu chúng tôi đặt cọc 30%, giá 3,95 đô la có được không?",
        ),
        _PRICE,
        Text(
            "The buyer offered a 30% deposit for a lower price.",
            "买方提出支付30%的定金以换取更低的价格。",
            "Bên mua đề nghị đặt cọc 30% để có giá thấp hơn.",
        ),
    ),
    ScriptLine(
        "vi",
        Text(
            "We agree to $3.95, and our sales team will send the new quote tomorrow.",
            "我们同意3.95美元，销售部明天会发送新的报价单。",
            "Chúng tôi đồng ý giá 3,95 đô la, và phòng kinh doanh sẽ gửi báo giá mới vào ngày mai.",
        ),
        _PRICE,
        Text(
            "Agreed: $3.95 a lamp, with the deposit.",
            "已达成一致：支付定金后每盏3.95美元。",
            "Đã thống nhất: 3,95 đô la một chiếc, kèm tiền đặt cọc.",
        ),
        ScriptedActionItem(
            Text("Send the new quote", "发送新的报价单", "Gửi báo giá mới"),
            owner=Text("Sales team", "销售部", "Phòng kinh doanh"),
            due_date=Text("Tomorrow", "明天", "Ngày mai"),
        ),
    ),
    ScriptLine(
        "zh",
        Text(
            "The factory can ship the samples by Friday.",
            "工厂可以在周五之前寄出样品。",
            "Nhà máy có thể gửi hàng mẫu trước thứ Sáu.",
        ),
        _DELIVERY,
        Text(
            "The samples ship by Friday.",
            "样品在周五之前寄出。",
            "Hàng mẫu được gửi trước thứ Sáu.",
        ),
        ScriptedActionItem(
            Text("Ship the samples", "寄出样品", "Gửi hàng mẫu"),
            owner=Text("Factory", "工厂", "Nhà máy"),
            due_date=Text("Friday", "周五", "Thứ Sáu"),
        ),
    ),
    ScriptLine(
        "en",
        Text(
            "How long does production take after we approve them?",
            "我们确认样品之后，生产需要多长时间？",
            "Sau khi chúng tôi duyệt mẫu, sản xuất mất bao lâu?",
        ),
        _DELIVERY,
        Text(
            "Production starts once the buyer approves the samples.",
            "买方确认样品后开始生产。",
            "Sản xuất bắt đầu sau khi bên mua duyệt mẫu.",
        ),
    ),
    ScriptLine(
        "zh",
        Text(
            "It takes 25 days, so the order can ship on 15 March.",
            "需要25天，所以3月15日可以发货。",
            "Sẽ mất 25 ngày, nên có thể giao hàng vào ngày 15 tháng 3.",
        ),
        _DELIVERY,
        Text(
            "The order ships on 15 March, after 25 days of production.",
            "生产需要25天，3月15日发货。",
            "Đơn hàng được giao ngày 15 tháng 3, sau 25 ngày sản xuất.",
        ),
    ),
    ScriptLine(
        "en",
        Text(
            "We need the defect rate to stay below 1%.",
            "我们要求不良率保持在1%以下。",
            "Chúng tôi cần tỷ lệ lỗi ở mức dưới 1%.",
        ),
        _QUALITY,
        Text(
            "The defect rate must stay below 1%.",
            "不良率必须保持在1%以下。",
            "Tỷ lệ lỗi phải ở mức dưới 1%.",
        ),
    ),
    ScriptLine(
        "zh",
        Text(
            "No problem, we test every lamp before packing.",
            "没问题，每盏灯在包装前都会测试。",
            "Không vấn đề gì, chúng tôi kiểm tra từng chiếc đèn trước khi đóng gói.",
        ),
        _QUALITY,
        Text(
            "The factory tests every lamp before packing.",
            "工厂在包装前测试每一盏灯。",
            "Nhà máy kiểm tra từng chiếc đèn trước khi đóng gói.",
        ),
    ),
    ScriptLine(
        "vi",
        Text(
            "We still need to confirm the design of the box.",
            "我们还需要确认包装盒的设计。",
            "Chúng ta vẫn cần xác nhận thiết kế của hộp.",
        ),
        _QUALITY,
        Text(
            "Still open: the design of the box.",
            "尚未确定：包装盒的设计。",
            "Còn bỏ ngỏ: thiết kế của hộp.",
        ),
        ScriptedActionItem(
            Text("Confirm the design of the box", "确认包装盒的设计", "Xác nhận thiết kế của hộp")
        ),
    ),
    ScriptLine(
        "en",
        Text(
            "Thank you all, let's talk again next week.",
            "谢谢大家，我们下周再谈。",
            "Cảm ơn mọi người, tuần sau chúng ta trao đổi tiếp.",
        ),
        _OPENING,
        Text(
            "The next call is next week.",
            "下次会议在下周举行。",
            "Cuộc họp tiếp theo diễn ra vào tuần sau.",
        ),
    ),
)

UNSCRIPTED_TRANSLATION = Text(
    "This is a demo translation of a line that is not in the script.",
    "这是演示译文，原句不在脚本中。",
    "Đây là bản dịch minh họa cho một câu không có trong kịch bản.",
)
UNSCRIPTED_TOPIC = Text("Other discussion", "其他讨论", "Nội dung khác")
UNSCRIPTED_POINT = Text(
    "The demo summarises only the lines of its script.",
    "演示模式只总结脚本中的内容。",
    "Bản minh họa chỉ tóm tắt các câu có trong kịch bản.",
)
