<!-- Built by models/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="230"
    android:viewportHeight="230">
    <group android:translateX="-41" android:translateY="63">
        <path
            android:pathData="M0 90H164L161 73C150 73 141 70 134 66L102 81L106 73L97 72L130 53C146 61 170 59 178 46C182 38 175 32 167 35C154 40 142 47 130 53C142 43 160 38 165 26C170 13 179 7 189 9C195 10 200 14 201 19L209 23L201 27C199 31 201 36 200 42C198 58 187 69 171 72L175 90H320"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
