<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background><color android:color="#131315" /></background>
    <foreground><inset android:drawable="@drawable/ic_mark" android:inset="22%" /></foreground>
    <monochrome><inset android:drawable="@drawable/ic_mark" android:inset="22%" /></monochrome>
</adaptive-icon>
